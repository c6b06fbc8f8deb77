import { idSchema } from '@campus-ride/domain/api/endpoint';
import { parseSupportReference } from '@campus-ride/domain/support/support-reference';
import { Argument, InvalidArgumentError } from 'commander';

function parseReferenceArgument(text: string): string {
  const idOrReference = idSchema.safeParse(text.trim()).data ?? parseSupportReference(text);
  if (!idOrReference) throw new InvalidArgumentError('Expected a UUID, or a reference such as K7M-4QX.');
  return idOrReference;
}

export function createReferenceArgument(recordName: 'booking' | 'payment'): Argument {
  return new Argument(`<${recordName}>`, 'its id, or its reference such as K7M-4QX').argParser(parseReferenceArgument);
}
