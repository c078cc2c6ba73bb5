import type { DotenvTarget } from '@/domain/dotenv/dotenv-target';

export const TARGET_LABELS: Record<DotenvTarget, { title: string; subtitle: string }> = {
  node: { title: 'Node.js', subtitle: 'dotenv, node --env-file' },
  'node-expand': { title: 'Next.js, Vite or Expo', subtitle: 'dotenv-expand' },
  compose: { title: 'Docker Compose', subtitle: 'Also Go, Ruby and PHP' },
  python: { title: 'Python', subtitle: 'python-dotenv' },
  shell: { title: 'A shell', subtitle: 'source in bash or zsh' },
  standard: {
    title: 'Standard',
    subtitle: 'Double quotes and backslash escapes',
  },
};
