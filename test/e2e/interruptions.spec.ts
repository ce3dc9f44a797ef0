import { invoicePdf } from '@/test/fixtures/pdfs';
import { receiptPhoto } from '@/test/fixtures/photos';
import { expect, test } from '@/test/support/browser';
import { createCompany } from '@/test/support/company';
import {
  ENDPOINTS,
  goOffline,
  goOnline,
  interceptNextRequest,
  serveBundlesOffline,
} from '@/test/support/connection';
import { listOwnRequests } from '@/test/support/own-requests';
import { EditorPage } from './pages/editor';

interface Step {
  name: string;
  /** The HTTP request that the step causes. */
  endpoint: RegExp;
  runAction(editor: EditorPage): Promise<void>;
}

const STEPS: Step[] = [
  {
    name: 'saving the fields',
    endpoint: ENDPOINTS.draftCommit,
    runAction: (editor) => editor.fill({ amount: '103', title: 'Hotel' }),
  },
  {
    name: 'the first upload',
    endpoint: ENDPOINTS.upload,
    runAction: async (editor) => editor.attach({ name: 'a.jpg', buffer: await receiptPhoto() }),
  },
  {
    name: 'the second upload',
    endpoint: ENDPOINTS.upload,
    runAction: async (editor) => editor.attach({ name: 'b.pdf', buffer: await invoicePdf() }),
  },
  { name: 'Submit', endpoint: ENDPOINTS.command, runAction: (editor) => editor.submit() },
];

interface Interruption {
  name: string;
  /** Whether the interrupted HTTP request reaches the server. */
  isDelivered: boolean;
  runStep(step: Step, editor: EditorPage): Promise<void>;
}

const INTERRUPTIONS: Interruption[] = [
  {
    name: 'the connection drops during',
    isDelivered: false,
    async runStep(step, editor) {
      const { waitForRoute } = await interceptNextRequest(editor.page, step.endpoint);
      await step.runAction(editor);
      const route = await waitForRoute();
      await goOffline(editor.page);
      await route.abort();
      await goOnline(editor.page);
    },
  },
  {
    name: 'the app restarts offline before',
    isDelivered: false,
    async runStep(step, editor) {
      await serveBundlesOffline(editor.page);
      await goOffline(editor.page);
      await step.runAction(editor);
      await editor.page.reload();
      await expect(editor.field('amount')).toHaveValue('103');
      await goOnline(editor.page);
    },
  },
  {
    name: 'the app restarts before the response to',
    isDelivered: true,
    async runStep(step, editor) {
      const { waitForRoute } = await interceptNextRequest(editor.page, step.endpoint);
      await step.runAction(editor);
      const response = await (await waitForRoute()).fetch();
      expect(response.ok()).toBe(true);
      await editor.page.reload();
    },
  },
];

for (const interruption of INTERRUPTIONS) {
  for (const interruptedStep of STEPS) {
    test(`offline: one request holds both files if ${interruption.name} ${interruptedStep.name}`, async ({
      open,
    }) => {
      const { employee } = await createCompany();
      const editor = new EditorPage(await open(employee));
      await editor.button('New').click();
      await expect(editor.field('title')).toBeVisible();
      const stepIndex = STEPS.indexOf(interruptedStep);

      for (const step of STEPS.slice(0, stepIndex)) {
        await step.runAction(editor);
        await expect(editor.text('Synced')).toBeVisible();
      }
      await interruption.runStep(interruptedStep, editor);
      for (const step of STEPS.slice(stepIndex + 1)) await step.runAction(editor);
      // The app never resends a Submit by itself.
      if (interruptedStep.name === 'Submit' && !interruption.isDelivered) await editor.submit();

      await expect(editor.button('Withdraw')).toBeVisible();
      await editor.button('Back').click();
      await expect(editor.button(/Hotel/)).toHaveCount(1);
      expect(await listOwnRequests(employee)).toEqual([
        { title: 'Hotel', status: 'pending', fileNames: ['a.jpg', 'b.pdf'] },
      ]);
    });
  }
}
