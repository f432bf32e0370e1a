import type { Page } from '@playwright/test';
import { button, choice, field, PASSWORD } from '.';

export async function signUp(page: Page, server, email: string) {
  await button(page, 'Create account').click();
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(PASSWORD);
  await button(page, 'Create account').click();
  await field(page, 'Code').waitFor();
  await field(page, 'Code').fill(server.codeFor(email));
  await button(page, 'Continue').click();
}

export async function onboard(page: Page, { name, niche = 'Weaving', skills = '' }) {
  await field(page, 'Name').fill(name);
  await field(page, 'Headline').fill('Fictional member');
  await button(page, 'Country').click();
  await field(page, 'Search').fill('turkey');
  await choice(page, 'Türkiye').click();
  await button(page, 'Next').click();
  await choice(page, niche).click();
  await button(page, 'Next').click();
  await field(page, 'Skills').fill(skills);
  await button(page, 'Finish').click();
}

export async function signIn(page: Page, email: string, password = PASSWORD) {
  await field(page, 'E-mail address').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}
