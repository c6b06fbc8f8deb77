import { readFileSync } from 'node:fs';
import path from 'node:path';
import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';

const eta = new Eta({ views: path.join(import.meta.dirname, 'templates'), cache: true });
const iconMarkupByName = new Map<string, string>();

/** `name` is a Lucide icon name written in a template, never user input. */
function renderIcon(name: string): string {
  const markup =
    iconMarkupByName.get(name) ??
    readFileSync(new URL(`icons/${name}.svg`, import.meta.resolve('lucide-static/package.json')), 'utf8');
  iconMarkupByName.set(name, markup);
  return `<span class="icon" aria-hidden="true">${markup}</span>`;
}

/** Renders `templates/<templateName>.eta`. A page's address holds a secret token, so the page is never cached. */
export function sendPage(reply: FastifyReply, templateName: string, data: object): FastifyReply {
  return reply
    .type('text/html; charset=utf-8')
    .header('cache-control', 'no-store')
    .send(eta.render(templateName, { ...data, renderIcon }));
}
