import { expect, jest, test } from '@jest/globals';
import { drawImages, meanwhile, openApp, pullPanelDown, tap, type, wait } from '@test/app';
import { KYOTO, photo } from '@test/builders';
import { rowsOf } from '@test/data';
import { fails, neverAnswers } from '@test/faults';
import { fireEvent, screen } from '@testing-library/react-native';

import { SECOND } from '@/lib/time';

async function openEditor() {
  const device = await openApp([photo('a', '2020-11-21', { location: KYOTO })]);
  await pullPanelDown();
  await tap('Make Card');
  return device;
}

test('export waits for the photo', async () => {
  await openEditor();
  expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  await drawImages();
  expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
});

test('the counter counts an emoji as one', async () => {
  await openEditor();
  await type('Caption', 'Hi 👨‍👩‍👧');
  expect(screen.getByText('4 / 80')).toBeOnTheScreen();
});

test.each(['Polaroid', 'Film', 'Minimal', 'Postcard'])(
  'with the line off, a %s shows no date and no place',
  async (style) => {
    const dateOrPlace = /kyoto|japan|greetings|nov|20/i;
    await openEditor();
    await tap(style, 'radio');
    expect(screen.getByLabelText('Card preview')).toHaveTextContent(dateOrPlace);
    await tap('Show date and place', 'switch');
    expect(screen.getByLabelText('Card preview')).not.toHaveTextContent(dateOrPlace);
  },
);

test('a double tap saves one card, and says so', async () => {
  const device = await openEditor();
  await drawImages();
  await type('Caption', 'Maples');
  const save = screen.getByRole('button', { name: 'Save to Library' });
  await meanwhile(() => [fireEvent.press(save), fireEvent.press(save)]);
  expect(await rowsOf(device, 'MemoryCard')).toMatchObject([
    { assetId: 'a', style: 'polaroid', caption: 'Maples', exportedAssetId: expect.any(String) },
  ]);
  expect(screen.getByRole('alert')).toHaveTextContent('Saved to your library.');
});

test('when saving is denied, Settings is offered and Share still works', async () => {
  const device = await openEditor();
  device.library.answers.save = async () => false;
  await drawImages();
  await tap('Save to Library');
  await tap('Settings');
  await tap('Share');
  expect([device.links.opened.length, device.imageExport.shared.length]).toEqual([1, 1]);
});

test.each([
  [fails, 0],
  [neverAnswers, 30 * SECOND],
])('when the capture %p, the user is told', async (fault, patience) => {
  const device = await openEditor();
  jest.spyOn(device.imageExport, 'captureView').mockImplementation(fault);
  await drawImages();
  await tap('Share');
  await wait(patience);
  expect(screen.getByRole('alert')).toHaveTextContent(/Couldn’t make the card/);
});

test('a typed caption is not lost without a question', async () => {
  await openEditor();
  await type('Caption', 'Maples');
  await tap('Close');
  await tap('Keep editing');
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Maples');
});

test('Discard closes the editor', async () => {
  await openEditor();
  await type('Caption', 'Maples');
  await tap('Close');
  await tap('Discard');
  expect(screen.getByTestId('viewer')).toBeOnTheScreen();
});
