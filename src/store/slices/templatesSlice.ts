import type {Template} from '@domain/template';

import type {SliceContext} from '../types';

export interface TemplatesSlice {
  addTemplate(fields: Omit<Template, 'id'>): Template;
  renameTemplate(templateId: string, name: string): void;
  deleteTemplate(templateId: string): void;
}

export function createTemplatesSlice({
  set,
  services: {cryptoProvider},
}: SliceContext): TemplatesSlice {
  return {
    addTemplate: fields => {
      const template = {...fields, id: cryptoProvider.createUuid()};
      set(state => {
        state.templates[template.id] = template;
      });
      return template;
    },
    renameTemplate: (templateId, name) =>
      set(state => {
        const template = state.templates[templateId];
        if (template) {
          template.name = name;
        }
      }),
    deleteTemplate: templateId =>
      set(state => {
        delete state.templates[templateId];
      }),
  };
}
