import { create } from 'zustand';

interface Prompt {
  question: string;
  imageUri?: string;
  answers: { label: string; choose(): void }[];
}

export const usePrompt = create<{ prompt: Prompt | null }>(() => ({ prompt: null }));

/** Stands in for a system prompt. Resolves to the value of the answer that was tapped. */
export function ask<Value>(
  question: string,
  values: Record<string, Value>,
  imageUri?: string,
): Promise<Value> {
  return new Promise((resolve) => {
    const answers = Object.entries(values).map(([label, value]) => ({
      label,
      choose() {
        usePrompt.setState({ prompt: null });
        resolve(value);
      },
    }));
    usePrompt.setState({ prompt: { question, imageUri, answers } });
  });
}
