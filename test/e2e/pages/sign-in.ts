import type { Locator, Page } from '@playwright/test';

import type { Credentials } from '@/domain/accounts/credentials';

/** The screens before Home: sign-in, sign-up, password reset, and join or create. */
export class SignInPage {
  constructor(readonly page: Page) {}

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(name: string): Locator {
    return this.page.getByRole('textbox', { name, exact: true });
  }

  async signIn(credentials: Credentials): Promise<void> {
    await this.submitCredentials(credentials, 'Sign in');
  }

  async signUp(credentials: Credentials): Promise<void> {
    await this.submitCredentials(credentials, 'Sign up');
  }

  private async submitCredentials({ email, password }: Credentials, button: string): Promise<void> {
    await this.getField('E-mail').fill(email);
    await this.getField('Password').fill(password);
    await this.getButton(button).click();
  }
}
