import {useState, type ReactNode} from 'react';
import {profileVersion} from '../../diving';
import type {PushableProfile} from '../../models';
import {
  selectComputerState,
  selectPairedDevices,
  selectProfile,
  useAppStore,
} from '../../store';
import {previewPush, warningsToAccept} from './previewPush';
import {PushSheet} from './PushSheet';
import {useStartPush} from './useStartPush';

type Offer = {
  profile: PushableProfile;
  /** Shows the sheet even where one tap would do. */
  preview?: boolean;
  /** Stores the profile first, and gives its id, or null if that failed. */
  save?: () => Promise<string | null>;
};

type PushFlow = {begin: (offer: Offer) => void; sheet: ReactNode};

/** One tap when the computer is known and nothing needs confirming; otherwise a sheet. */
export const usePushFlow = (deviceId: string | undefined): PushFlow => {
  const store = useAppStore();
  const start = useStartPush();
  const [open, setOpen] = useState<(Offer & {chosen: string[]}) | null>(null);

  const push = async (
    {profile, save}: Offer,
    deviceIds: string[],
    accepted: string[],
  ): Promise<void> => {
    const stored = selectProfile(store.getState(), profile.id);
    if (!save && stored && profileVersion(stored) !== profileVersion(profile)) {
      // Another phone's edit arrived behind the sheet, so the diver has not seen it.
      setOpen({profile: stored, chosen: deviceIds});
      return;
    }
    setOpen(null);
    const profileId = save ? await save() : profile.id;
    if (profileId) {
      start({kind: 'profile', profileId, deviceIds, accepted});
    }
  };

  const begin = (offer: Offer): void => {
    const state = store.getState();
    const paired = selectPairedDevices(state).map(device => device.id);
    const target =
      paired.length === 1 ? paired[0] : paired.find(id => id === deviceId);
    const plan = target
      ? previewPush(offer.profile, selectComputerState(state, target))
      : null;
    const plain =
      !plan?.blocks.length &&
      warningsToAccept(offer.profile, [plan]).length === 0;
    if (target && plain && !offer.preview) {
      push(offer, [target], []);
    } else {
      setOpen({...offer, chosen: target ? [target] : []});
    }
  };

  return {
    begin,
    sheet: open && (
      <PushSheet
        profile={open.profile}
        firstChosen={open.chosen}
        onPush={(deviceIds, accepted) => push(open, deviceIds, accepted)}
        onClose={() => setOpen(null)}
      />
    ),
  };
};
