import { compareWithStored, editedIds, saveChanged } from './ownRows.js';

const columnsOf = ({ role, firstName, photoUrl = null }) => ({ role, firstName, photoUrl });

/** Gives the ids of the staff who changed. */
export const saveStaff = async ({ db }, provider, { staff }, news) => {
  const compared = await compareWithStored(db, provider, 'staff', staff, columnsOf);
  await saveChanged(db, 'staff', compared);
  const edited = editedIds(compared);
  if (edited.length > 0) {
    await news.refreshRiders((eb) => eb('driverId', 'in', edited).or('aideId', 'in', edited));
  }
  return edited;
};
