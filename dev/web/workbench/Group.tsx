import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { createRequiredContext } from '../../../src/utils/createRequiredContext';

interface Command {
  label: string;
  /** A string result replaces the default confirmation. */
  run(): unknown;
}

const [RunCommandContext, useRunCommand] =
  createRequiredContext<(command: Command) => void>('RunCommandContext');

export { useRunCommand };

/** A titled card that runs the commands of its controls and reports the latest outcome. */
export const Group = ({
  title,
  children,
}: PropsWithChildren<{ title: string }>) => {
  const queryClient = useQueryClient();
  const { mutate, data, error } = useMutation({
    mutationFn: async ({ label, run }: Command) => {
      const result = await run();
      return typeof result === 'string' ? result : `${label}: done`;
    },
    onSettled: () => queryClient.invalidateQueries(),
  });

  return (
    <section className="group" aria-label={title}>
      <h3>{title}</h3>
      <RunCommandContext value={mutate}>{children}</RunCommandContext>
      <output className={error ? 'error' : 'hint'}>
        {error?.message ?? data}
      </output>
    </section>
  );
};
