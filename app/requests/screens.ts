import { deferSignedIn } from '../defer-signed-in';

export const requestScreens = {
  Request: {
    screen: deferSignedIn((chunk) => chunk.RequestScreen),
    linking: 'requests/:requestId',
  },
};
