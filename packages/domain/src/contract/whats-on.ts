export const whatsOnContract = {};
