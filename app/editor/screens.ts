import { deferSignedIn } from '../defer-signed-in';

export const editorScreens = {
  Editor: {
    screen: deferSignedIn((chunk) => chunk.EditorScreen),
    linking: 'requests/:requestId/edit',
  },
};
