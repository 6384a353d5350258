/** The button in the open dialog, where the screen behind has one of the same name. */
export const dialogButton = (page, name) =>
  page.getByRole('dialog').getByRole('button', {name, exact: true});
