import {pushCancelled, pushConfirmed} from '../../store';

/** Answers each question of a push, after the diver's time to think. */
export const answerQuestions = (store, agrees, thinkingMs = 0) => {
  const answered = new WeakSet();
  store.subscribe(() => {
    for (const [deviceId, {question}] of Object.entries(
      store.getState().push,
    )) {
      if (question && !answered.has(question)) {
        answered.add(question);
        const answer = agrees(question, deviceId);
        const action = answer
          ? pushConfirmed({deviceId, keepFill: answer.keepFill})
          : pushCancelled(deviceId);
        setTimeout(() => store.dispatch(action), thinkingMs);
      }
    }
  });
};
