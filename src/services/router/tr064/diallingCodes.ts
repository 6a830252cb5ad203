import { RouterError } from '../errors';
import { required } from '../soap';
import type { DiallingCodes } from '../types';
import { readBack, type Session } from './session';

const CODES = {
  countryCode: { name: 'CountryCode', field: 'X_AVM-DE_LKZ', prefix: '00' },
  areaCode: { name: 'AreaCode', field: 'X_AVM-DE_OKZ', prefix: '0' },
};
type Code = (typeof CODES)[keyof DiallingCodes];

function withoutPrefix(code: string) {
  const digits = /^\+?0*([1-9]\d{0,7})$/.exec(code.trim())?.[1];
  if (!digits) {
    throw new RouterError('invalid_value');
  }
  return digits;
}

export function createDiallingCodes(session: Session) {
  async function readCode({ name, field }: Code) {
    const reply = await session.read(
      session.service('X_VoIP'),
      `X_AVM-DE_GetVoIPCommon${name}`,
    );
    return {
      digits: required(reply[field]).trim(),
      prefix: reply[`${field}Prefix`]?.trim(),
    };
  }

  async function writeCode(code: Code, digits: string) {
    const current = await readCode(code);
    if (current.digits === digits) {
      return;
    }
    await session.write(
      session.service('X_VoIP'),
      `X_AVM-DE_SetVoIPCommon${code.name}`,
      {
        [code.field]: digits,
        [`${code.field}Prefix`]: current.prefix || code.prefix,
      },
    );
    await readBack(async () => (await readCode(code)).digits === digits);
  }

  return {
    getDiallingCodes: async () => ({
      countryCode: (await readCode(CODES.countryCode)).digits,
      areaCode: (await readCode(CODES.areaCode)).digits,
    }),

    setDiallingCodes: ({ countryCode, areaCode }: Partial<DiallingCodes>) =>
      session.state.oneChangeAtATime(async () => {
        const country = countryCode && withoutPrefix(countryCode);
        const area = areaCode && withoutPrefix(areaCode);
        if (country) {
          await writeCode(CODES.countryCode, country);
        }
        if (area) {
          await writeCode(CODES.areaCode, area);
        }
      }),
  };
}
