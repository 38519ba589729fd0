import {put, select} from 'typed-redux-saga';
import {Failure, userFieldsSchema, type UserFields} from '../../models';
import {accountRoutes} from '../../protocol/http';
import {command} from '../core/command';
import {endSession} from './endSession';
import {leaveAccount} from './saga';
import {callServer} from './server';
import {accountEdited} from './slice';
import {changeSession, selectSession, tryStoring, withUser} from './storage';

/** Works offline, and for a guest's language. Sync takes it to the server. */
export const editAccount = command(
  'session/editAccount',
  function* (edits: Partial<UserFields>) {
    const {data: fields} = userFieldsSchema.partial().safeParse(edits);
    if (!fields) {
      throw new Failure('recordInvalid');
    }
    yield* changeSession(({user, unsentFields, language, units}) =>
      user
        ? withUser(user, {
            ...unsentFields,
            [user.id]: {...unsentFields[user.id], ...fields},
          })
        : {language, units, ...fields, languageChosen: 'language' in fields},
    );
    yield* put(accountEdited());
  },
  'app',
);

export const signOutOfAccount = command(
  'session/signOut',
  function* () {
    yield* endSession();
    yield* leaveAccount({refused: false});
  },
  'app',
);

export const deleteAccount = command(
  'session/deleteAccount',
  function* () {
    const {user, toErase} = yield* select(selectSession);
    if (user) {
      yield* tryStoring(() =>
        changeSession(({deleting}) => ({
          deleting: [...new Set([...deleting, user.id])],
        })),
      );
      yield* callServer(accountRoutes.deleteAccount, {});
      yield* leaveAccount({toErase: [...toErase, user.id], refused: false});
    }
  },
  'app',
);
