import type {Appointment} from '@domain/agenda/appointment';
import type {Tone} from '@shared/constants';

export const statusTones: Record<Appointment['status'], Tone> = {
  booked: 'primary',
  confirmed: 'success',
  done: 'secondary',
  cancelled: 'error',
  no_show: 'warning',
};
