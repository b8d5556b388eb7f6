import { TEST_LOGINS } from '../../dev/seed/testLogins';
import { setUpTestBrowser } from '../support/testBrowser';

const { openPhone } = setUpTestBrowser();

async function openSetlist() {
  const phone = await openPhone();
  await phone.signIn(TEST_LOGINS.leader.email);
  await phone.page
    .getByLabel(/^Blue Room, Fri/)
    .first()
    .click();
  await phone.pressControl('Edit setlist');
  await phone.getControl(/^Drag /).waitFor();
  return { phone, handles: phone.page.getByLabel(/^Drag /) };
}

function listFirstLabels(handles) {
  return Promise.all(
    [0, 1, 2, 3].map(index => handles.nth(index).getAttribute('aria-label')),
  );
}

test('a song dragged with the mouse keeps its new position on a second device', async () => {
  const { phone, handles } = await openSetlist();
  const { page } = phone;
  const [first, second, third, fourth] = await listFirstLabels(handles);
  const target = await handles.nth(2).boundingBox();

  await handles.first().hover();
  await page.mouse.down();
  // The list disables pointer events on its rows once a drag has started.
  await page.waitForFunction(
    handle => getComputedStyle(handle).pointerEvents === 'none',
    await handles.first().elementHandle(),
  );
  await page.mouse.move(
    target.x + target.width / 2,
    target.y + target.height / 2,
    { steps: 20 },
  );
  const push = page.waitForResponse(
    response =>
      response.request().postData()?.includes('setlistEntry') ?? false,
  );
  await page.mouse.up();
  await push;

  const tablet = await openSetlist();
  expect(await listFirstLabels(tablet.handles)).toEqual([
    second,
    third,
    first,
    fourth,
  ]);
  expect(phone.errors).toEqual([]);
});
