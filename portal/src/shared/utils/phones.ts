import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Groups the digits of an E.164 number: "+61 491 570 156". */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
