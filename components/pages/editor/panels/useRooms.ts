import { useMemo } from 'react';
import { measureRooms } from '@/domain/plan';
import type { Room, RoomMeasurement } from '@/domain/plan';
import { useAppSelector } from '@/services/redux/hooks';
import { selectActiveFloor } from '@/services/redux/selectors';

export type MeasuredRoom = { room: Room; measurement: RoomMeasurement };

/** The active floor's rooms with their measurements. */
export function useRooms(): MeasuredRoom[] {
  const rooms = useAppSelector((state) => selectActiveFloor(state).rooms);
  const measurements = useAppSelector((state) => measureRooms(selectActiveFloor(state)));
  return useMemo(() => {
    const measurementsById = new Map(measurements.map((measurement) => [measurement.id, measurement]));
    return rooms.flatMap((room) => {
      const measurement = measurementsById.get(room.id);
      return measurement ? [{ room, measurement }] : [];
    });
  }, [rooms, measurements]);
}
