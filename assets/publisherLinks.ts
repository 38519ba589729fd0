import {contactUrl, privacyUrl, termsUrl} from '../app.json';

/** As the publisher wrote them in app.json. */
export const publisherLinks = {
  terms: termsUrl,
  privacy: privacyUrl,
  contact: contactUrl,
};
