import * as z from 'zod';

const completionSchema = z.object({
  choices: z.array(z.object({ message: z.object({ content: z.string() }) })).min(1),
});

export interface Prompt<T> {
  system: string;
  user: string;
  /** Constrains what the model writes, and checks it afterwards. */
  schema: z.ZodType<T>;
  maxTokens: number;
  temperature: number;
  seed?: number;
}

/** The chat-completions API that llama.cpp's server and Ollama share. */
export class ModelServer {
  private readonly endpoint: string;

  /** `url` is the server's root, with or without `/v1` or the whole path of the endpoint. */
  constructor(
    url: string,
    private readonly model: string | undefined,
  ) {
    this.endpoint = `${url.replace(/(\/v1(\/chat\/completions)?)?\/*$/, '')}/v1/chat/completions`;
  }

  async complete<T>(prompt: Prompt<T>, signal: AbortSignal): Promise<T> {
    const response = await fetch(this.endpoint, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      redirect: 'error',
      signal,
      body: JSON.stringify({
        model: this.model,
        messages: [
          { role: 'system', content: prompt.system },
          { role: 'user', content: prompt.user },
        ],
        // Both servers read the schema only from this nested form.
        response_format: {
          type: 'json_schema',
          json_schema: { name: 'reply', strict: true, schema: z.toJSONSchema(prompt.schema) },
        },
        max_tokens: prompt.maxTokens,
        temperature: prompt.temperature,
        seed: prompt.seed,
        stream: false,
      }),
    });
    if (!response.ok) {
      await response.body?.cancel();
      throw new Error(`it replied with status ${response.status}`);
    }
    const { choices } = completionSchema.parse(await response.json());
    return prompt.schema.parse(JSON.parse(choices[0]!.message.content));
  }
}
