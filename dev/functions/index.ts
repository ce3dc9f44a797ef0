import './stay-local';
import { createFunctions } from '@/functions/src/create-functions';
import { createMailbox } from '../mailbox';
import { writeOneDocument } from './baseline';

// A function's working directory is its bundle directory, a child of the stack's directory.
export = { ...createFunctions({ mailSender: createMailbox('..') }), writeOneDocument };
