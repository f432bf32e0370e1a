export { listingSkillRows, newListingRow } from './rows';
