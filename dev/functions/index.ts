import './stay-local';
import { createFunctions } from '@/functions/src/create-functions';
import { createMailbox } from '../mailbox';

// A function runs in its bundle's folder, which is inside its stack's.
export = createFunctions({ mailSender: createMailbox('..') });
