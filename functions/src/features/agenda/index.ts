import type {Feature} from '@server/core/Feature';
import {findFreeSlots, saveAppointment, setAppointmentStatus} from './appointmentCommands';
import {answerPageRoutes, claimAnswer} from './notices/customerAnswers';
import {followMail, followMessage, planNotices} from './notices/planNotices';
import {sendNoticeJob} from './notices/sendNotice';
import {
  addTimeOff,
  deleteService,
  removeTimeOff,
  saveService,
  setWorkingHours,
} from './setupCommands';

export const agendaFeature: Feature = {
  name: 'agenda',
  commands: [
    saveAppointment,
    setAppointmentStatus,
    findFreeSlots,
    saveService,
    deleteService,
    setWorkingHours,
    addTimeOff,
    removeTimeOff,
  ],
  jobs: [sendNoticeJob],
  reactions: [planNotices, followMessage, followMail],
  routes: answerPageRoutes,
  claimMessage: claimAnswer,
};
