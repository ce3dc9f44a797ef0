import { ImageManipulator } from 'expo-image-manipulator';

import { redrawPhoto } from './redraw-photo';

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: { manipulate: jest.fn() },
}));

test('releases the full-size bitmap if resizing fails', async () => {
  const original = { width: 4000, height: 3000, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: async () => original,
    resize: () => ({ renderAsync: () => Promise.reject(new Error('Out of memory')) }),
    release: jest.fn(),
  });

  const result = redrawPhoto('file:///photo.jpg', { type: 'image/jpeg', quality: 0.8 });

  await expect(result).rejects.toThrow('Out of memory');
  expect(original.release).toHaveBeenCalledTimes(1);
});
