export { ChecklistNameScreen as default } from '@/components/checklists/checklist-name-screen';
