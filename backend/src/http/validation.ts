import { idField } from '@countdown/core';
import { Param } from '@nestjs/common';
import { createZodDto, createZodValidationPipe } from 'nestjs-zod';
import type * as z from 'zod';
import { invalidInput, notFound, type Refusal } from './refusal';

/** Names each field at fault, with its first cause. */
export function refusalOfIssues({ issues }: z.ZodError): Refusal {
  const fields: Record<string, string> = {};
  for (const { path, message } of issues) {
    fields[String(path[0] ?? 'body')] ??= path.length > 0 ? message : 'Send a JSON object.';
  }
  return invalidInput(fields);
}

export const InputPipe = createZodValidationPipe({
  createValidationException: error => refusalOfIssues(error as z.ZodError),
});

/** A class cannot extend a union, so such a DTO is typed as a plain object. */
export const createUnionDto = (schema: z.ZodType<object>): new () => object => createZodDto(schema);

/** An id in the path. Text that cannot be an id names nothing, so it is a 404. */
export const IdParam = (name: string, thing: string): ParameterDecorator =>
  Param(name, {
    transform(text: unknown): string {
      const { data: id } = idField.safeParse(text);
      if (!id) {
        throw notFound(thing);
      }
      return id;
    },
  });
