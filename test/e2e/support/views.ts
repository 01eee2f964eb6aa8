import type { Page } from '@playwright/test';
import type { Slot, ViewSetting } from '@rowlark/core';
import type { ApiClient } from '../../support/apiClient';
import { viewOf } from '../../support/viewFixtures';
import { button, choose, expect, field } from '../fixtures';

const SLOT_NAMES = [/^Group by/, /^First/, /^Second/, /^Third/, /^Fourth/];

/** Saves a view through the API. Slots are given as to `viewOf`, with property names in place of ids. */
export async function seedView(
  api: ApiClient,
  dataClass: { id: string; ids: Record<string, string> },
  slots: (Partial<Slot> | string | null)[],
  settings: Partial<ViewSetting> = {},
) {
  const byId = viewOf(slots).slots.map((slot) => ({
    ...slot,
    propertyId: slot.propertyId && dataClass.ids[slot.propertyId],
  }));
  await api.mustPost('/views', { classId: dataClass.id, index: 0, slots: byId, ...settings });
}

export function radio(page: Page, name: string) {
  return page.getByRole('radio', { name, exact: true });
}

export function showView(page: Page, name: string) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export function showAs(page: Page, mode: 'List' | 'Chart') {
  return radio(page, mode).click();
}

export function search(page: Page, keywords: string) {
  return page.getByRole('searchbox').fill(keywords);
}

/** Opens the sheet, runs `change` and closes it again. */
export async function inViewSettings(page: Page, change: () => Promise<unknown>) {
  await page.getByRole('toolbar').getByRole('button', { name: 'View settings' }).click();
  await change();
  await button(page, 'Done').click();
  await expect(button(page, 'Done')).toBeHidden();
}

/** In the open sheet: unfolds a slot, and sets what is given. */
export async function setSlot(
  page: Page,
  index: number,
  { property, aggregation }: { property?: string; aggregation?: string } = {},
) {
  const header = page.getByRole('dialog').getByRole('button', { name: SLOT_NAMES[index] });
  if ((await header.getAttribute('aria-expanded')) !== 'true') await header.click();
  if (property) await choose(page, 'Property', property);
  if (aggregation) await page.getByRole('radiogroup', { name: 'Aggregation' }).getByText(aggregation).click();
}

/** To the unfolded slot. */
export async function addFilter(page: Page, operator: string, operand: string, number = 1) {
  await button(page, 'Add condition').click();
  await choose(page, `Condition ${number}`, operator);
  await field(page, `Value ${number}`).fill(operand);
}

/** The first value of each row, from the top. The list recycles its rows, so their order in the document says nothing. */
export function rowTitles(page: Page) {
  return page
    .getByTestId('object-row')
    .evaluateAll((rows) =>
      rows
        .sort((a, b) => a.getBoundingClientRect().top - b.getBoundingClientRect().top)
        .map((row) => (row as HTMLElement).innerText.split('\n')[0]),
    );
}

/** Opens the Filters sheet by its button, or by a chip, runs `change` and closes it again. */
export async function inFilters(page: Page, change: () => Promise<unknown>, chip?: string) {
  await button(page, chip ? `Edit filter ${chip}` : 'Filters').click();
  await change();
  await button(page, 'Done').click();
  await expect(button(page, 'Done')).toBeHidden();
}
