import { screen } from '@testing-library/react-native';

import { buildOrder } from '@/dev/testing/factories/orders';
import { fillField, pressButton } from '@/dev/testing/interactions';
import { createTestPhone } from '@/dev/testing/phone';
import { getOutboxItems, renderOrderDetail } from '@/dev/testing/renderOrder';

function createPhone() {
  return createTestPhone({ orders: [buildOrder({ doneVolumeM3: 100 })] });
}

async function openForm(phone = createPhone()) {
  await renderOrderDetail(phone);
  await pressButton('Add progress');
  return phone;
}

async function saveWithNote(phone) {
  await fillField('Note', 'Trail 3 finished');
  await pressButton('Save progress');
  return getOutboxItems(phone)[0]?.payload;
}

function listUnsentFiles(phone) {
  const { files, directories } = phone.getUser();
  return files.list(directories.unsent);
}

describe('fields', () => {
  test('saving returns to the Progress tab, where the entry is pending', async () => {
    await saveWithNote(await openForm());

    expect(screen.getByRole('tab', { name: 'Progress', selected: true })).toBeOnTheScreen();
    expect(await screen.findByText('Pending')).toBeOnTheScreen();
  });

  test('the note is required', async () => {
    const phone = await openForm();

    await pressButton('Save progress');

    expect(screen.getByText('Please fill this in')).toBeOnTheScreen();
    expect(getOutboxItems(phone)).toEqual([]);
  });

  test('presets are appended to the note', async () => {
    await openForm();

    await pressButton('Felled');
    await pressButton('Piled');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Felled. Piled.');
  });

  test('the total includes the entered volume', async () => {
    await openForm();

    await fillField('Volume done', '12,5');

    expect(screen.getByText('112.5 of 200 m³')).toBeOnTheScreen();
  });

  test('with full storage the form stays open with its input', async () => {
    const phone = await openForm();
    jest.spyOn(phone.adapters.storage, 'setItem').mockRejectedValue(new Error('Disk full'));

    await saveWithNote(phone);

    expect(screen.getByText(/Free up some storage/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Trail 3 finished');
  });

  test('the form is empty again after saving', async () => {
    await saveWithNote(await openForm());

    await pressButton('Back');
    await pressButton(/Spruce thinning/);
    await pressButton('Add progress');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });

  test('a saved entry is not offered again when the app was killed before it removed the draft', async () => {
    const phone = await openForm();
    const removeItem = jest.spyOn(phone.adapters.storage, 'removeItem').mockResolvedValue();
    await saveWithNote(phone);
    screen.unmount();
    removeItem.mockRestore();

    await phone.restart();
    await openForm(phone);

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });
});

describe('photos', () => {
  test('the camera permission is requested on the first photo, not before', async () => {
    const { camera } = (await openForm()).adapters;
    expect(camera.requestPermission).not.toHaveBeenCalled();

    await pressButton('Camera');

    expect(camera.requestPermission).toHaveBeenCalled();
  });

  test('a denied camera offers the settings', async () => {
    const { camera, linking } = (await openForm()).adapters;
    camera.requestPermission.mockResolvedValue(false);
    await pressButton('Camera');

    await pressButton('Open settings');

    expect(linking.openSettings).toHaveBeenCalled();
  });

  test('a picker that ignores the limit adds only 10 photos', async () => {
    const phone = await openForm();
    phone.adapters.pickPhotos.mockResolvedValue(Array(12).fill('file:///a.jpg'));

    await pressButton('Library');

    expect((await saveWithNote(phone)).photos).toHaveLength(10);
  });

  test('the camera closes at the tenth photo', async () => {
    const phone = await openForm();
    phone.adapters.pickPhotos.mockResolvedValue(Array(9).fill('file:///a.jpg'));
    await pressButton('Library');
    await pressButton('Camera');

    await pressButton('Take photo');

    expect(screen.getByText('Photos · 10 of 10')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });

  test('an unreadable image is reported, and the others are added', async () => {
    const phone = await openForm();
    phone.adapters.pickPhotos.mockResolvedValue(['file:///broken.jpg', 'file:///a.jpg']);
    phone.adapters.compressPhoto.mockRejectedValueOnce(new Error('Decoding failed'));

    await pressButton('Library');

    expect(screen.getByText('The photo cannot be read')).toBeOnTheScreen();
    expect(screen.getByText('Photos · 1 of 10')).toBeOnTheScreen();
  });

  test('removing a photo deletes its file', async () => {
    const phone = await openForm();
    await pressButton('Library');

    await pressButton('Remove photo 1');
    await pressButton('Remove');

    expect(await listUnsentFiles(phone)).toEqual([]);
  });

  test('a photo stays when its removal is cancelled', async () => {
    const phone = await openForm();
    await pressButton('Library');

    await pressButton('Remove photo 1');
    await pressButton('Cancel');

    expect((await saveWithNote(phone)).photos).toHaveLength(1);
  });

  test('discarding the form deletes its photos', async () => {
    const phone = await openForm();
    await pressButton('Library');

    await pressButton('Back');
    await pressButton('Discard');

    expect(await listUnsentFiles(phone)).toEqual([]);
  });
});

describe('location', () => {
  async function openFormWithFix(fix = {}) {
    const phone = createPhone();
    phone.adapters.location.emitFix(fix);
    return openForm(phone);
  }

  test('a current fix is attached', async () => {
    const { entry } = await saveWithNote(await openFormWithFix());

    expect(entry.location).toEqual({ lat: 51, lng: 9, accuracyM: 8 });
  });

  test('a fix older than 2 min is not attached', async () => {
    const { entry } = await saveWithNote(
      await openFormWithFix({ timestamp: Date.now() - 121_000 }),
    );

    expect(entry.location).toBeNull();
  });

  test('a removed location is not attached', async () => {
    const phone = await openFormWithFix();

    await pressButton('Remove location');

    expect((await saveWithNote(phone)).entry.location).toBeNull();
  });

  test('saving does not wait for a fix', async () => {
    const { entry } = await saveWithNote(await openForm());

    expect(entry.location).toBeNull();
  });

  test('with the permission denied the entry saves without location', async () => {
    const phone = createPhone();
    phone.adapters.location.getAccess.mockResolvedValue('denied');
    await openForm(phone);
    await screen.findByText('Saves without location');

    expect((await saveWithNote(phone)).entry.location).toBeNull();
  });
});
