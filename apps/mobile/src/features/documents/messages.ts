import { MAX_DOCUMENT_COUNT } from '@realtor/domain/documents/document';

const en = {
  add: 'Add a document',
  empty: {
    title: 'No documents yet',
    message: 'Keep the client’s contracts, scans and photos here.',
  },
  readOnlyEmpty: { title: 'No documents', message: 'Nothing was attached to this request.' },
  deleteNamed: 'Delete {{name}}',
  deleteQuestion: { title: 'Delete this document?', message: '“{{name}}” will be deleted for everyone.' },
  deleted: 'Document deleted',
  errors: { too_many_documents: `A request holds up to ${MAX_DOCUMENT_COUNT} documents. Delete one first.` },
};

const ru = {
  add: 'Добавить документ',
  empty: {
    title: 'Документов пока нет',
    message: 'Храните здесь договоры, сканы и фото клиента.',
  },
  readOnlyEmpty: { title: 'Документов нет', message: 'К этой заявке ничего не прикрепляли.' },
  deleteNamed: 'Удалить {{name}}',
  deleteQuestion: { title: 'Удалить документ?', message: '«{{name}}» будет удалён для всех.' },
  deleted: 'Документ удалён',
  errors: { too_many_documents: `В заявке может быть до ${MAX_DOCUMENT_COUNT} документов. Удалите лишний.` },
};

export const documentsMessages = { en, ru };
