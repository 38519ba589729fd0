import {and, eq, isNull, type SQL} from 'drizzle-orm';
import {warrantyEndOf} from '../../diving/community';
import {communityLimits, type Device, type Registration} from '../../models';
import type {Context} from '../context';
import {registrations, releases} from './schema';

type Computer = Pick<Device, 'model' | 'serial'>;

const plainSerial = (serial: string): string => serial.trim().toUpperCase();

export const isComputer = (
  table: typeof registrations | typeof releases,
  {model, serial}: Computer,
): SQL | undefined =>
  and(eq(table.model, model), eq(table.serial, plainSerial(serial)));

export const asRegistration = (
  row: typeof registrations.$inferSelect,
): Registration => ({...row, registeredAt: row.registeredAt.toISOString()});

/** The first account to upload a paired computer owns it, until the maker releases it. */
export const registerDevice = async (
  {db, now, settings}: Context,
  device: Device,
): Promise<void> => {
  const {id: deviceId, ownerId, model} = device;
  const wasReleased = and(
    isComputer(releases, device),
    eq(releases.ownerId, ownerId),
  );
  if (!device.paired) {
    // Pairing it afresh is a deliberate act, which a sync is not.
    await db.delete(releases).where(wasReleased);
    return;
  }
  const owned = await db.$count(
    registrations,
    eq(registrations.ownerId, ownerId),
  );
  if (
    owned < communityLimits.registrations &&
    (await db.$count(releases, wasReleased)) === 0
  ) {
    const registeredAt = now();
    await db
      .insert(registrations)
      .values({
        model,
        serial: plainSerial(device.serial),
        ownerId,
        deviceId,
        registeredAt,
        warrantyEnd: warrantyEndOf(registeredAt, settings.WARRANTY_MONTHS),
      })
      .onConflictDoUpdate({
        target: [registrations.model, registrations.serial],
        set: {ownerId, deviceId},
        setWhere: isNull(registrations.ownerId),
      });
  }
};
