import { childChangesSchema, childSchema, uuid } from '@tenleaf/rules/schemas';
import { object } from 'yup';
import { addChild, changeChild, deleteChild, listChildren, moveChildToSlot } from './commands.js';
import { childParams, namedChild } from './findChild.js';
import { presentChild } from './present.js';

export const childRoutes = [
  {
    method: 'get',
    path: '/children',
    access: 'signedIn',
    async handler(context, { caller }) {
      const children = await listChildren(context, caller.parentId);
      return { children: children.map((child) => presentChild(child, context.clock.now())) };
    },
  },
  {
    method: 'post',
    path: '/children',
    access: 'signedIn',
    schemas: { body: childSchema },
    async handler(context, { caller, body }) {
      return presentChild(await addChild(context, caller.parentId, body), context.clock.now());
    },
  },
  {
    method: 'patch',
    path: '/children/:id',
    access: 'recent',
    schemas: { params: childParams, body: childChangesSchema },
    async handler(context, request) {
      const child = await changeChild(context, namedChild(request), request.body);
      return presentChild(child, context.clock.now());
    },
  },
  {
    method: 'delete',
    path: '/children/:id',
    access: 'recent',
    schemas: { params: childParams },
    handler: (context, request) => deleteChild(context, namedChild(request)),
  },
  {
    method: 'put',
    path: '/children/:id/slot',
    access: 'recent',
    schemas: { params: childParams, body: object({ slotId: uuid() }) },
    async handler(context, request) {
      const child = await moveChildToSlot(context, namedChild(request), request.body);
      return presentChild(child, context.clock.now());
    },
  },
];
