import { chooseOption, getButton, getField } from './app';

/** Fills and submits the player form from the Roster tab. `position` is the position's full name. */
export async function submitNewPlayer(page, { firstName, lastInitial, jersey, position }) {
    await getButton(page, 'Add player').click();
    await getField(page, 'First name').fill(firstName);
    await getField(page, 'Last initial').fill(lastInitial);
    await getField(page, 'Jersey number').fill(jersey);
    await chooseOption(page, 'Main position', position);
    await getButton(page, 'Save player').click();
}
