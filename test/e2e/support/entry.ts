import type { Page } from '@playwright/test';
import type { DataObject, Property, PropertyType } from '@rowlark/core';
import type { TestAccount } from '../../support/testServer';
import { button, expect, field, text } from '../fixtures';

/** In the Object editor: fills fields by their property's name. */
export async function fillObject(page: Page, texts: Record<string, string>) {
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
}

export async function saveObject(page: Page, texts: Record<string, string>) {
  await fillObject(page, texts);
  await button(page, 'Save').click();
}

/** Keeps the device's database from answering, as a long import does, until the returned function is called. */
export async function holdStore(page: Page) {
  const release = await page.evaluateHandle(() => {
    const { postMessage } = Worker.prototype;
    const held: [Worker, unknown][] = [];
    Worker.prototype.postMessage = function (message) {
      held.push([this, message]);
    };
    return () => {
      Worker.prototype.postMessage = postMessage;
      for (const [worker, message] of held) worker.postMessage(message);
    };
  });
  return () => release.evaluate((run) => run());
}

/** In Class view, for a class with a Title. */
export async function addBook(page: Page, Title: string) {
  await page.getByRole('toolbar').getByRole('button', { name: 'Add' }).click();
  await saveObject(page, { Title });
  await expect(text(page, Title)).toBeVisible();
}

/** In the Class editor: opens the screen of a row's property, counted from 0, or from -1 at the end. */
export function openProperty(page: Page, row: number) {
  return button(page, /^Type of /)
    .nth(row)
    .click();
}

export function kindTile(page: Page, title: string) {
  return page.getByRole('radio', { name: new RegExp(`^${title} `, 'i') });
}

/** In the Class editor: sets the type of a property that has no format. */
export async function chooseType(page: Page, row: number, type: PropertyType) {
  await openProperty(page, row);
  await kindTile(page, type).click();
}

/** Answers the open question. */
export function answer(page: Page, name: string) {
  return page.getByRole('dialog').getByRole('button', { name, exact: true }).click();
}

/** Picks from the open action sheet, which takes no taps until it has slid in. */
export async function chooseAction(page: Page, name: string) {
  const action = await button(page, name).elementHandle();
  await expect
    .poll(() =>
      action!.evaluate((element: HTMLElement) => {
        element.click();
        return element.isConnected;
      }),
    )
    .toBe(false);
}

/** Picks from the menu in Class view's top bar. */
export async function fromClassMenu(page: Page, name: 'Select objects' | 'History' | 'Edit class') {
  await button(page, 'More').click();
  await chooseAction(page, name);
}

export async function undo(page: Page) {
  await button(page, 'Undo').click();
  await expect(page.getByText('Undone')).toBeVisible();
}

/** Waits until the server holds exactly these rows of a class, in creation order and the properties' order. */
export async function expectStored({ api }: TestAccount, classId: string, rows: unknown[][]) {
  const stored = async () => {
    const { body: properties } = await api.get(`/properties?classId=${classId}`);
    const { body: objects } = await api.get(`/objects?classId=${classId}`);
    return objects.map(({ values }: DataObject) => properties.map(({ id }: Property) => values[id]));
  };
  await expect.poll(stored).toEqual(rows);
}
