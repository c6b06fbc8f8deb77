import { pressButton } from '@campus-ride/test-support/native/interactions';

export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) await pressButton(name);
}
