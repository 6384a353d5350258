/** The sources of the bundled outline and cities, whose licences ask to be named. */
export const mapCredits = 'Natural Earth · GeoNames (CC BY) · CSC Database (ODbL)';
