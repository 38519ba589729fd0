// Holds what happened on one computer during an action against the rules, in its order.

import {check} from './check';
import {warningText} from './gases';
import {onReading} from './readingRules';
import {noteEnded} from './resultRules';
import {setupAfter} from './setup';
import {changedKeys, itemOf, pick} from './values';
import {wantedBy} from './wanted';
import {checkFrame, checkQuestion, checkShown} from './writeRules';

export const acceptWarnings = (model, findings) =>
  findings.forEach(finding => model.accepted.add(warningText(finding)));

const onWrite = (model, event, order, action, questions) => {
  check(6, !model.unsettled, 'wrote over an unconfirmed write');
  check(2, !(action.declines && questions[0]), 'wrote what was declined');
  const asked = questions.some(({kind}) => kind === 'keepFill');
  const write = {
    ...event,
    order,
    action,
    before: model.lastRead,
    meant: {...model.lastRead, ...event.frame},
    pending: new Map(model.pending),
    keepsFill: asked && action.keepsFill,
  };
  write.setup = setupAfter(model, write);
  checkShown(model, write, questions);
  checkFrame(model, write);
  noteEnded(model, order, 'unconfirmed', event.frame);
  if (asked) {
    model.count(action.keepsFill ? 'fill kept' : 'fill replaced');
  }
  return (model.unsettled = write);
};

export const followEvents = (model, order, action) => {
  const questions = [];
  let write;
  for (const event of model.real.events) {
    if (event.type === 'question') {
      questions.push(event);
      checkQuestion(model, order, event);
      acceptWarnings(model, action.declines ? [] : event.findings);
    } else if (event.type === 'write') {
      write = onWrite(model, event, order, action, questions);
    } else if (event.type === 'reading') {
      onReading(model, event, write === model.unsettled);
    } else if (write) {
      write.reconnected = true;
    }
  }
  return {write, asked: questions.length > 0};
};

/** `outcome` is what the push returned, unless the app was killed. `expected` is a computer as it was last read. */
export const followPush = (model, order, action, outcome, expected) => {
  const {write, asked} = followEvents(model, order, action);
  const {requests} = model.real.hardware;
  if (expected && !asked && !action.firmware && !action.link) {
    check(8, requests <= 4, `${requests} requests with nothing unexpected`);
  }
  const isThis = ({startedAt}) => startedAt === order.startedAt;
  const result = model.real.page().results.find(isThis);
  if (asked && action.declines && outcome !== undefined) {
    const isNew = result && !order.isRetry;
    check(17, outcome === null && !isNew, 'declining left a failure');
    return model.count('declined');
  }
  check(7, result, 'a push has no outcome');
  if (!write && !(model.unsettled && isThis(model.unsettled.order))) {
    const all = wantedBy(model, order);
    const lacking = changedKeys(all, model.lastRead).map(itemOf);
    const {kind, reason = 'had landed'} = result.outcome;
    check(
      17,
      kind === 'notSent' || (kind === 'verified' && lacking.length === 0),
      `${kind}, with nothing written and [${lacking}] lacking`,
    );
    const wanted = pick(
      all,
      key => order.kind !== 'fill' || lacking.includes(itemOf(key)),
    );
    noteEnded(model, order, kind, wanted);
    model.count(reason);
  }
};
