import { DELETED_USER_ID } from './projections.js';

export const canReportBooking = ({ paidAmount, riderId, pilotId }) =>
  paidAmount > 0 && ![riderId, pilotId].includes(DELETED_USER_ID);
