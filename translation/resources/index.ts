import type {Language} from '../../models';
import type {Translation} from '../shape';
import {de} from './de';
import {en} from './en';
import {es} from './es';
import {fr} from './fr';
import {it} from './it';
import {ko} from './ko';
import {pt} from './pt';

/** All but English are model-translated. */
export const translations: Record<Language, Translation> = {
  en,
  fr,
  es,
  it,
  pt,
  de,
  ko,
};
