import { wordProblemsWith } from '@textile/contract';
import { I18n } from 'i18n-js';
import { en } from './locales/en';

type KeysOf<T> = {
  [K in keyof T & string]: T[K] extends string | { one: string; other: string } ? K : `${K}.${KeysOf<T[K]>}`;
}[keyof T & string];

type TextKey = KeysOf<typeof en>;

const i18n = new I18n({ en });

const RIGHT_TO_LEFT_START = /^[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

// The library's own version expands placeholders and `$` patterns inside values, and values are members' text.
i18n.interpolate = (_, message, values) => {
  const filled = message.replace(/%\{(\w+)\}/g, (placeholder, name: string) => String(values[name] ?? placeholder));
  // A sentence takes its direction from its first letter, which must not be that of an Arabic or Hebrew name.
  return RIGHT_TO_LEFT_START.test(filled) ? `\u200e${filled}` : filled;
};

export function t(key: TextKey, values?: Record<string, string | number | undefined>): string {
  return i18n.t(key, values);
}

wordProblemsWith((key, { limit }) => t(`problems.${key}`, { limit }));
