export const ENCODING_MESSAGE = 'The encoding is not UTF-8. Save the file as UTF-8.';

export type ContentProblem = {
  /** Relative to the content directory, with forward slashes. */
  filePath: string;
  /** A field path such as `title.fr`, or a line number such as `line 3`. */
  location?: string;
  /** The cause and the fix. */
  message: string;
};

/** The directory being compiled and the problems found so far. */
export type CompileContext = { contentDirectory: string; problems: ContentProblem[] };

/** Lists every problem in `message`, one a line. */
export class ContentError extends Error {
  readonly problems: ContentProblem[];

  constructor({ contentDirectory, problems }: CompileContext) {
    const noun = problems.length === 1 ? 'problem' : 'problems';
    const heading = `Found ${problems.length} ${noun} in ${contentDirectory}:`;
    super([heading, ...problems.map(formatProblem)].join('\n'));
    this.name = 'ContentError';
    this.problems = problems;
  }
}

function formatProblem({ filePath, location, message }: ContentProblem): string {
  return location ? `- ${filePath}: ${location}: ${message}` : `- ${filePath}: ${message}`;
}
