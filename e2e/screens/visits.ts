import { checkoutVisit, declinedVisit, guestVisit, travellerVisit } from "./booking";
import { directoryVisit, homeVisit, rentalsVisit, tripsVisit } from "./browsing";

/** Every screen of the app, in its states. The screenshots and the accessibility test both go through this list. */
export const VISITS = [
  travellerVisit,
  rentalsVisit,
  directoryVisit,
  tripsVisit,
  homeVisit,
  guestVisit,
  checkoutVisit,
  declinedVisit,
];
