import {Refusal} from './refusal';

type Limits = {
  /** What is counted, such as "open sockets". */
  what: string;
  /** Who shares `each`, such as "address". */
  per: string;
  each: number;
  inAll: number;
};

/** Takes a share, or throws a 429. Returns the function that gives it back, once. */
type Capacity = (key: string, amount?: number) => () => void;

/** Bounds what is held at one time in this process, for each key and in all. */
export const createCapacity = ({what, per, each, inAll}: Limits): Capacity => {
  const held = new Map<string, number>();
  let total = 0;
  const add = (key: string, amount: number): void => {
    const own = (held.get(key) ?? 0) + amount;
    total += amount;
    if (own > 0) {
      held.set(key, own);
    } else {
      held.delete(key);
    }
  };
  const over = (most: number, where: string): Refusal =>
    new Refusal(429, 'tooFrequent', `Over ${most} ${what} ${where}`);
  return (key, amount = 1) => {
    if ((held.get(key) ?? 0) + amount > each) {
      throw over(each, `from one ${per}`);
    }
    if (total + amount > inAll) {
      throw over(inAll, 'on this server');
    }
    add(key, amount);
    let owed = amount;
    return () => {
      add(key, -owed);
      owed = 0;
    };
  };
};
