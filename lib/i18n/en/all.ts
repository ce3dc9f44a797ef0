import { accounts } from './accounts';
import { activity } from './activity';
import { admin } from './admin';
import { common } from './common';
import { crash } from './crash';
import { dashboard } from './dashboard';
import { editor } from './editor';
import { files } from './files';
import { finance } from './finance';
import { invites } from './invites';
import { problems } from './problems';
import { requests } from './requests';
import { terms, time } from './terms';

export const en = {
  accounts,
  activity,
  admin,
  common,
  crash,
  dashboard,
  editor,
  files,
  finance,
  invites,
  problems,
  requests,
  terms,
  time,
};
