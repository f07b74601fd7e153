// The demo server adds this tag. Any other web build has no ring, and offers only Feedback and Account.
const isDemo = document.querySelector('meta[name="els-demo"]') !== null;

export const environment = { isDemo, canRecord: isDemo, backendUrl: location.origin, studyContact: "" };
