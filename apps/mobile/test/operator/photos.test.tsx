import { join } from 'node:path';
import { act, screen, waitFor } from '@testing-library/react-native';

import { server } from '../support';
import { enterText, pressButton, waitForToast, waitUntilAbsent } from '../support/interactions';
import { renderEditor } from './render-editor';

const PNG_PHOTO = { uri: join(__dirname, '../../assets/icon.png') };

test.each(['network_error', 'lost_response'] as const)(
  'an upload retried after a %s is stored once',
  async (fault) => {
    const { device, getSavedVenue } = await renderEditor('photos');
    device.photoPicker.pickPhotos.mockResolvedValue([PNG_PHOTO]);
    const removeFault = device.network.addFault(/photos\/gallery/, fault);
    await pressButton('Add photos');
    await screen.findByText('Upload failed');
    removeFault();

    await pressButton('Try again');

    await screen.findByText('Cover');
    expect((await getSavedVenue()).photos).toHaveLength(1);
  },
);

test('discarding the uploads silently skips those that have not started', async () => {
  const { device } = await renderEditor('photos');
  const secondPhoto = { uri: join(__dirname, '../../assets/splash-icon.png') };
  device.photoPicker.pickPhotos.mockResolvedValue([PNG_PHOTO, secondPhoto]);
  let finishUpload;
  const uploadPhoto = jest
    .spyOn(device.uploader, 'uploadPhoto')
    .mockReturnValueOnce(new Promise((resolve) => (finishUpload = resolve)));
  await pressButton('Add photos');
  await waitFor(() => expect(uploadPhoto).toHaveBeenCalled());

  await pressButton('Back');
  await waitUntilAbsent('Add photos');
  await act(async () => finishUpload({ status: 400, body: '{}' }));

  expect(uploadPhoto).toHaveBeenCalledTimes(1);
  expect(device.toast.show).not.toHaveBeenCalled();
});

test('a file that is no photo shows the reason', async () => {
  const { device } = await renderEditor('photos');
  device.photoPicker.pickPhotos.mockResolvedValue([{ uri: __filename }]);

  await pressButton('Add photos');

  expect(await screen.findByText('Please choose a JPEG or PNG photo.')).toBeOnTheScreen();
});

test('any photo can become the cover', async () => {
  const { getSavedVenue } = await renderEditor('photos', {
    async prepareVenue(venueId) {
      await server.createPhoto(venueId, { sortOrder: 0 });
      await server.createPhoto(venueId, { sortOrder: 1 });
    },
  });
  const secondPhoto = (await getSavedVenue()).photos[1];
  await pressButton('Photo 2');

  await pressButton('Use as cover');

  await waitUntilAbsent('Use as cover');
  expect((await getSavedVenue()).coverPhoto?.id).toBe(secondPhoto?.id);
});

test('a deleted photo leaves the gallery', async () => {
  await renderEditor('photos', {
    prepareVenue: (venueId) => server.createPhoto(venueId, { sortOrder: 0 }),
  });
  await pressButton('Photo 1');

  await pressButton('Delete photo');

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

test('an event is saved with its photo', async () => {
  const { device, getSavedVenue } = await renderEditor('event');
  device.photoPicker.pickPhotos.mockResolvedValue([PNG_PHOTO]);
  await enterText('Title', 'Wine tasting');
  await pressButton('Add a photo');
  await screen.findByRole('button', { name: 'Remove photo' });

  await pressButton('Save');

  await waitForToast(device, 'Saved');
  expect((await getSavedVenue()).events[0]?.photo).not.toBeNull();
});
