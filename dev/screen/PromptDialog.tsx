import type { ReactNode } from 'react';
import type { Prompt } from '../browser/person';

export function PromptDialog({ prompt }: { prompt: Prompt }): ReactNode {
  return (
    <div className={`prompt ${prompt.look}`}>
      <div role="alertdialog" aria-modal aria-label="System prompt">
        <h1>{prompt.title}</h1>
        <p>{prompt.message}</p>
        <div className="prompt-choices">
          {prompt.choices.map((choice) => (
            <button key={choice} onClick={() => prompt.answer(choice)}>
              {choice}
            </button>
          ))}
        </div>
      </div>
    </div>
  );
}
