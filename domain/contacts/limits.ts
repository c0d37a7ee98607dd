export const longestName = 256;
export const longestAddress = 500;
export const longestTag = 60;
export const longestFieldValue = 2000;
/** Of phones, of emails and of tags, on one contact. */
export const mostListed = 50;
export const mostCustomFields = 100;
export const longestFieldName = 60;
export const mostChoices = 100;
