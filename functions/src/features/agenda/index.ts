import type {Feature} from '@server/core/Feature';
import {findFreeSlots, saveAppointment, setAppointmentStatus} from './appointmentCommands';
import {answerPageRoutes, claimAnswer} from './notices/customerAnswers';
import {notifyOnReassignment} from './notices/notifyAgent';
import {followMail, followMessage, planNotices} from './notices/planNotices';
import {resendNotice, sendNoticeJob} from './notices/sendNotice';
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
    resendNotice,
    findFreeSlots,
    saveService,
    deleteService,
    setWorkingHours,
    addTimeOff,
    removeTimeOff,
  ],
  jobs: [sendNoticeJob],
  reactions: [planNotices, notifyOnReassignment, followMessage, followMail],
  routes: answerPageRoutes,
  claimMessage: claimAnswer,
};
