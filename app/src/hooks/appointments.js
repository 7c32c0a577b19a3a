import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { fetchAppointment, fetchAppointments } from '../api/appointments';
import { pagedQuery } from './queryClient';

export const appointmentKeys = {
  all: ['appointments'],
  list: (when) => ['appointments', 'list', when],
  one: (id) => ['appointments', id],
};

export const appointmentsFeature = { frames: { 'appointment.changed': () => [appointmentKeys.all] } };

const listQuery = (when) => pagedQuery(appointmentKeys.list(when), (cursor) => fetchAppointments(when, cursor));

/** `when` is `upcoming` (soonest first) or `past`. */
export const useAppointmentList = (when) => useInfiniteQuery(listQuery(when));

/** A query whose data is the soonest upcoming appointment, or null. */
export const useNextAppointment = () =>
  useInfiniteQuery({ ...listQuery('upcoming'), select: (data) => data.pages[0].items[0] ?? null });

export const useAppointment = (id) =>
  useQuery({ queryKey: appointmentKeys.one(id), queryFn: () => fetchAppointment(id) });
