export const PDF_URL = 'https://centre.example/files/guide.pdf';

export function buildResource(overrides = {}) {
  return {
    id: 'guide',
    category: 'Deployment',
    title: 'Family guide',
    kind: 'pdf',
    url: PDF_URL,
    sizeBytes: 1_200_000,
    ...overrides,
  };
}
