/** `name` is the start of the day's label, such as "Monday 8 March". */
export function getCalendarDay({page}, name) {
  return page.getByRole('button', {name: new RegExp(`^${name}`)});
}

/** Picks `time` (hh:mm) for the visit form's "Start" or "End" field. */
export async function pickTime({page}, field, time) {
  await page.getByRole('button', {name: new RegExp(`^${field}[:,]`)}).click();
  const picker = page.getByLabel(`${field} (24-hour hh:mm)`);
  await picker.fill(time);
  await picker.press('Enter');
}

/** Fills in and submits a new visit on the open Day detail screen. */
export async function submitVisit(phone, start, end) {
  await phone.pressButton('Add visit');
  await pickTime(phone, 'Start', start);
  await pickTime(phone, 'End', end);
  await phone.pressButton('Save');
}
