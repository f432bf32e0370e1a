const ANSWERS = {
  unasked: { status: 'undetermined', granted: false, canAskAgain: true },
  denied: { status: 'denied', granted: false, canAskAgain: false },
  limited: { status: 'granted', granted: true, accessPrivileges: 'limited' },
  full: { status: 'granted', granted: true, accessPrivileges: 'all' },
};
type Access = keyof typeof ANSWERS;

export const phone = { access: 'unasked' as Access, answerToPrompt: 'denied' as Access, contacts: [] as object[] };

export const ContactField = { EMAILS: 'emails' };
// It gives every field, whatever is asked for, so that a test can see that none is passed on.
export const Contact = { getAllDetails: jest.fn(async () => phone.contacts) };
export const getPermissionsAsync = async () => ANSWERS[phone.access];
export const requestPermissionsAsync = jest.fn(async () => {
  if (phone.access === 'unasked') phone.access = phone.answerToPrompt;
  return ANSWERS[phone.access];
});
