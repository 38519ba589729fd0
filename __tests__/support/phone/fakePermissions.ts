// react-native-permissions' native module, written from its Kotlin and Objective-C sources.

const knownTo = ({os, version}) =>
  os === 'ios'
    ? ['ios.permission.BLUETOOTH']
    : [
        'ACCESS_FINE_LOCATION',
        ...(version >= 31 ? ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'] : []),
      ].map(name => `android.permission.${name}`);

export const createFakePermissions = (phone, radio) => {
  const permissions = {
    /** What the diver taps, and how long that takes. */
    answer: 'granted',
    answerMs: 200,
    /** The permissions of each prompt that was shown. */
    prompts: [],
    statuses: {},
  };
  let prompting = false;

  const check = name => {
    const status = permissions.statuses[name] ?? 'denied';
    if (!knownTo(phone).includes(name)) {
      return 'unavailable';
    }
    // On Android only a request tells "blocked" from "not yet asked".
    return phone.os === 'android' && status === 'blocked' ? 'denied' : status;
  };

  const request = async names => {
    const open = names.filter(
      name =>
        check(name) === 'denied' && permissions.statuses[name] !== 'blocked',
    );
    if (open.length > 0 && prompting) {
      return Object.fromEntries(names.map(name => [name, 'blocked']));
    }
    if (open.length > 0) {
      prompting = true;
      permissions.prompts.push(open);
      await new Promise(resolve => setTimeout(resolve, permissions.answerMs));
      prompting = false;
      open.forEach(name => (permissions.statuses[name] = permissions.answer));
    }
    const statusOf = name =>
      phone.os === 'ios' &&
      permissions.statuses[name] === 'granted' &&
      radio.state === 'PoweredOff'
        ? 'unavailable'
        : (permissions.statuses[name] ?? 'unavailable');
    return Object.fromEntries(names.map(name => [name, statusOf(name)]));
  };

  const native = {
    check: async name => check(name),
    checkMultiple: async names =>
      Object.fromEntries(names.map(name => [name, check(name)])),
    request: async name => (await request([name]))[name],
    requestMultiple: request,
  };
  return {permissions, native};
};
